import type { Language } from '../../domain/language'
import { CODE_LIFETIME_MINUTES } from '../auth/codeRules'

const WORDING: Record<Language, { title: string; instructions: string; warning: string }> = {
  gu: {
    title: 'ખેતવહીનો તમારો કોડ',
    instructions: `બેકઅપ માટે આ કોડ ખેતવહી એપમાં લખો. કોડ ${CODE_LIFETIME_MINUTES} મિનિટ સુધી ચાલશે.`,
    warning: 'આ કોડ કોઈને આપશો નહીં. તમે કોડ ન માગ્યો હોય તો કંઈ કરવાની જરૂર નથી.',
  },
  hi: {
    title: 'खेतवही का आपका कोड',
    instructions: `बैकअप के लिए यह कोड खेतवही ऐप में लिखें। कोड ${CODE_LIFETIME_MINUTES} मिनट तक चलेगा।`,
    warning: 'यह कोड किसी को न बताएं। आपने कोड नहीं मांगा हो तो कुछ करने की जरूरत नहीं है।',
  },
  en: {
    title: 'Your Khetvahi code',
    instructions: `Type this code in the Khetvahi app to use backup. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    warning:
      'Do not give this code to anyone. If you did not ask for it, you need not do anything.',
  },
}

export function composeCodeMail(
  code: string,
  language: Language,
): { subject: string; text: string } {
  const { title, instructions, warning } = WORDING[language]
  // With the code in the subject, the user reads it from the notification and stays in the app.
  const subject = `${title}: ${code}`
  return { subject, text: `${subject}\n\n${instructions}\n\n${warning}\n` }
}
