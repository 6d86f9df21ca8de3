import type { reports as english } from '../en/reports'

export const reports: typeof english = {
  title: 'रिपोर्ट',
  documentTitle: 'खेती के हिसाब की रिपोर्ट',
  send: 'भेजें',
  sendTitle: 'रिपोर्ट भेजें',
  period: 'अवधि',
  allCrops: 'सभी फसलें',
  empty: 'इस अवधि में कोई एंट्री नहीं है, इसलिए रिपोर्ट नहीं है।',
  net: 'मुनाफा / घाटा',
  byCrop: 'फसल के अनुसार हिसाब',
  byMonth: 'महीने के अनुसार',
  chartTitle: 'फसल के अनुसार बिक्री और खर्च',
  missingAreas: 'तुलना के लिए रकबा लिखें: {{crops}}',
  quantitySold: 'बेची मात्रा',
  includeEntries: 'एंट्री की सूची',
  includeBalances: 'बटाईदारों का बकाया',
  balancesNote: 'हर बकाया पूरे खाते का है, इस रिपोर्ट की तारीख के अनुसार।',
  beforeSharesNote: 'मुनाफा बटाईदार का हिस्सा घटाने से पहले का है।',
  unsoldNote: '* इस अवधि में इस फसल की बिक्री नहीं हुई है।',
}
