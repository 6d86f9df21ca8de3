import type { area as english } from '../en/area'

export const area: typeof english = {
  bighaSize: 'વીઘાનું માપ',
  bighaQuestion: 'તમારો વીઘો કેવડો?',
  bighaPerAcre: 'એક એકરના {{bighaCount}} વીઘા',
  squareMetres: '{{value}} ચો. મીટર',
  preset: {
    gujarat: 'ગુજરાત',
    large_gujarat: 'ગુજરાત મોટો',
    pucca: 'પાકો',
    kachcha: 'કાચો',
  },
  customBigha: 'બીજું માપ',
  customBighaLabel: 'એક વીઘાના ચોરસ મીટર',
  customBighaTooSmall: 'ચોરસ મીટરમાં લખો, ઓછામાં ઓછા {{minimum}}.',
}
