import type { area as english } from '../en/area'

export const area: typeof english = {
  bighaSize: 'बीघे का नाप',
  bighaQuestion: 'आपका बीघा कितना बड़ा है?',
  bighaPerAcre: 'एक एकड़ में {{bighaCount}} बीघा',
  squareMetres: '{{value}} वर्ग मीटर',
  preset: {
    gujarat: 'गुजरात',
    large_gujarat: 'गुजरात बड़ा',
    pucca: 'पक्का',
    kachcha: 'कच्चा',
  },
  customBigha: 'दूसरा नाप',
  customBighaLabel: 'एक बीघे में वर्ग मीटर',
  customBighaTooSmall: 'वर्ग मीटर में लिखें, कम से कम {{minimum}}।',
}
