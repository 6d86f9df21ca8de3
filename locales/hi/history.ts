import type { history as english } from '../en/history'

export const history: typeof english = {
  title: 'सारी एंट्री',
  search: 'खोजें',
  searchPlaceholder: 'फसल, नाम, विवरण या रकम',
  all: 'सभी',
  type: 'प्रकार',
  category: 'श्रेणी',
  month: 'महीना',
  empty: 'हिसाब में अभी कोई एंट्री नहीं है।',
  noMatch: 'ऐसी कोई एंट्री नहीं मिली।',
  clear: 'सारी एंट्री दिखाएं',
  deletedTitle: 'हटाई हुई एंट्री',
  noneDeleted: 'हटाई हुई एंट्री या एडवांस यहां से वापस ला सकते हैं।',
  tapToRestore: 'वापस लाने के लिए एंट्री पर दबाएं।',
  restore: 'वापस लाएं',
  restored: 'वापस आई: {{description}}',
  obstacle: {
    account_settled: 'यह हिसाब चुकता हो चुका है। पहले उसे फिर खोलें।',
    crop_unlinked: 'ये पैसे बटाईदार के हाथ से हुए थे। पहले यह फसल उनके खाते में फिर जोड़ें।',
  },
}
