import type { photo as english } from '../en/photo'

export const photo: typeof english = {
  title: 'ઓળખપત્ર',
  empty: 'ભાગિયાની સંમતિથી ઓળખપત્રનો ફોટો અહીં રાખો.',
  staysOnPhone: 'આ ફોટો આ ફોનમાં જ રહે છે. બેકઅપમાં જતો નથી.',
  take: 'ફોટો પાડો',
  retake: 'નવો ફોટો',
  gallery: 'ગેલેરી',
  remove: 'ફોટો કાઢી નાખો',
  removeMessage: '{{name}}ના ઓળખપત્રનો ફોટો આ ફોનમાંથી ભૂંસાઈ જશે.',
  cameraDenied: 'કેમેરાની મંજૂરી નથી. ફોનના સેટિંગમાં ચાલુ કરો, અથવા ગેલેરીમાંથી લો.',
  failed: 'ફોટો બદલાયો નથી. ફરી કરો.',
}
