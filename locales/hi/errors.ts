import type { errors as english } from '../en/errors'

export const errors: typeof english = {
  title: 'कुछ गड़बड़ हुई',
  saveFailed: 'सेव नहीं हुआ। फोन में जगह खाली करके फिर से करें।',
  calendarFailed: 'कैलेंडर नहीं खुला। फिर से करें।',
  settingsFailed: 'सेटिंग नहीं खुली। फोन के मेन्यू से खोलें।',
  ledgerFailed: 'हिसाब नहीं खुला। कुछ मिटाया नहीं गया है। फोन में जगह खाली करके फिर से करें। ऐप न हटाएं।',
  screenFailed: 'यह पन्ना अटक गया। सेव किया हुआ हिसाब सुरक्षित है।',
  recordMissing: 'यह अब हिसाब में नहीं है।',
}
