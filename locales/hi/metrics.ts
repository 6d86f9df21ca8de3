import type { metrics as english } from '../en/metrics'

export const metrics: typeof english = {
  heading: 'योजना के लिए आंकड़े',
  costPerArea: 'प्रति {{unit}} खर्च',
  profitPerArea: 'प्रति {{unit}} मुनाफा',
  yield: 'प्रति {{unit}} पैदावार',
  yieldCaption: 'बेची हुई मात्रा के अनुसार',
  averagePrice: 'प्रति {{unit}} औसत भाव',
  averagePriceCaption: 'कटौती घटाकर',
  breakEvenPrice: 'प्रति {{unit}} लागत',
  breakEvenCaption: 'इससे कम भाव पर घाटा',
  lastYear: 'पिछले साल यह फसल',
  needsArea: 'प्रति {{unit}} आंकड़े देखने के लिए बोया हुआ रकबा लिखें।',
  needsSale: 'पैदावार और भाव पहली बिक्री के बाद दिखेंगे।',
  needsQuantity: 'पैदावार और भाव देखने के लिए हर बिक्री में वजन लिखें।',
}
