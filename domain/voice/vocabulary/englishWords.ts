import type { WordVocabulary } from './types'

/** English, with its loanwords in Devanagari. Those spellings match Gujarati script too. */
// prettier-ignore
export const ENGLISH_WORDS: WordVocabulary = {
  markers: {
    currency: '₹ rupees rupee rs inr रुपीस रुपीज',
    decimalPoint: 'point पॉइंट प्वाइंट',
    andHalf: 'and_a_half and_half',
    conjunction: 'and & + plus then also',
    pause: ', . ; । ! ?',
    correction: 'no no_no sorry actually i_mean सॉरी',
    of: 'of worth',
    per: 'per /',
    rateNoun: 'rate रेट',
    ratePrefix: 'at @ x × *',
    rateSuffix: 'each apiece daily',
    total: 'total टोटल',
    or: 'or',
    sale: 'sold sale sales income सेल sell',
    received: 'received got earned',
    payment: 'payment money cheque पेमेंट चेक',
    subsidy: 'subsidy compensation claim सब्सिडी सबसीडी क्लेम',
    insurance: 'insurance',
    loan: 'loan kcc लोन केसीसी',
    deduction: 'deduction deducted deducting less minus cut deduct discount',
    advance: 'advance advanced lent एडवांस अडवांस',
    repayment: 'back returned repaid repayment',
    sharecropperRole: 'sharecropper share_cropper',
    credit: 'credit unpaid due pending not_paid pay_later',
        creditPayment: 'paid_off',
    hire: 'rent rental rented hire hired',
    land: 'land field farm plot प्लॉट',
    market: 'market yard apmc मार्केट यार्ड',
    numberLabel: 'number survey survey_no survey_number plot_no field_no bill_no # नंबर',
    dayOfMonth: 'st nd rd th',
    lastMonth: 'last_month',
    ago: 'ago before earlier',
    gave: 'gave given paid',
    verb: 'bought purchased spent buy purchase',
    perOrFiller: 'a an',
    expense: 'expense cost bill बिल premium प्रीमियम',
    toPreposition: 'to',
    fromPreposition: 'from',
    filler: `the for on in by with i we my our is was were it this that not last price
      charge charges amount cash credit_card only about around add to_sell new crop shop
      morning evening please as him s कैश चार्ज एग्रो done some no_credit not_on_credit`,
  },
  units: {
    kg: 'kg kilogram केजी', maund: 'maund', quintal: 'quintal qtl q', tonne: 'ton tonne', gram: 'gram gm g',
    bag: 'bag sack बैग', litre: 'litre liter ltr lt l', millilitre: 'ml एमएल', hour: 'hour hr',
    worker_day: 'worker labourer laborer labours men women people', acre: 'acre', hectare: 'hectare हेक्टर हेक्टेयर',
    minute: 'minute min मिनट मिनिट', day: 'day', week: 'week', month: 'month', year: 'year',
    piece: 'packet pkt bottle piece trip box crate times पैकेट बोतल बोटल क्रेट कैरेट बॉक्स बंडल',
    specification: '% percent hp feet foot inch metre meter km परसेंट एचपी फुट फीट इंच मीटर किलोमीटर am pm',
  },
  keywords: {
    seed: 'seed seedling sapling सीड सीड्स',
    fertiliser: `fertiliser fertilizer manure compost urea dap npk ssp mop potash zinc sulphur gypsum d_a_p फर्टिलाइजर यूरिया
      डीएपी डी_ए_पी एनपीके एन_पी_के पोटाश जिंक झिंक सल्फर सल्फेट फास्फेट फॉस्फेट जिप्सम कंपोस्ट`,
    pesticide: `pesticide insecticide herbicide fungicide weedicide coragen roundup glyphosate पेस्टिसाइड कोराजन
      मोनोकोटो मोनोक्रोटोफॉस राउंडअप 2_4_d 2_4_डी`,
    labour: 'labour labor wage salary लेबर',
    irrigation: `irrigation water watering electricity light_bill power_bill drip borewell tubewell motor sprinkler लाइट
      लाइटबिल ड्रिप बोरवेल ट्यूबवेल मोटर`,
    machinery: `tractor diesel petrol machine machinery thresher harvester rotavator cultivator plough ploughing plowing
      threshing jcb fuel ट्रैक्टर टैक्टर डीजल डीझल पेट्रोल मशीन थ्रेसर हार्वेस्टर कंबाइन रोटावेटर रोटोवेटर कल्टीवेटर जेसीबी
      सीड_ड्रिल seed_drill bullock थ्रेसिंग`,
    rent: 'lease लीज',
    transport: 'transport transportation freight cartage tempo truck lorry pickup rickshaw ट्रांसपोर्ट टेम्पो टेंपू ट्रक पिकअप रिक्शा रिक्षा ऑटो',
    other: 'other misc miscellaneous interest tea commission tarpaulin कमीशन',
  },
  weakKeywords: {
    pesticide: 'spray spraying sprayed स्प्रे',
    labour: 'weeding picking harvesting transplanting cutting',
    irrigation: 'pump pipe पंप पाइप पाइपलाइन',
    machinery: 'repair sowing रिपेयर रिपेर रिपेरिंग रिपेयरिंग सर्विस',
    transport: 'trolley ट्रॉली ट्राली trailer ट्रेलर',
  },
  dailyWages: 'daily_wage',
  crops: {
    soybean: 'soyabean', chilli: 'chili chillies', brinjal: 'eggplant', sugarcane: 'sugar_cane cane',
    pearl_millet: 'millet', potato: 'potatoes', tomato: 'tomatoes', mango: 'mangoes', cotton: 'कॉटन',
  },
  relativeDays: { 0: 'today', 1: 'yesterday last_night', 2: 'day_before_yesterday', 7: 'last_week a_week_ago' },
  weekdays: ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'],
  months: [
    'january jan', 'february feb', 'march mar', 'april apr', 'may', 'june jun', 'july jul', 'august aug',
    'september sep sept', 'october oct', 'november nov', 'december dec',
  ],
}
