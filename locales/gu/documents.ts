import type { documents as english } from '../en/documents'

export const documents: typeof english = {
  failed: 'ફાઇલ બની કે મોકલાઈ નહીં. ફરી કરો.',
  language: 'PDF ની ભાષા',
  madeOn: 'ખેતવહીમાં {{date}} ના રોજ બનાવ્યું',
  ownRecords: 'આ આંકડા ખેડૂતે જાતે લખેલા હિસાબ પરથી છે. તેનું ઓડિટ થયું નથી.',
  details: 'વિગત',
  owner: 'માલિક',
  signature: 'સહી કે અંગૂઠાનું નિશાન',
  settlementTitle: 'ભાગિયાનો હિસાબ',
  fullCost: 'પૂરો ખર્ચ',
  changedAfterSettling:
    'હિસાબ ચૂકતે થયા પછી એન્ટ્રી બદલાઈ છે. ઉપરનો સરવાળો ચૂકતે વખતનો છે; નીચેની યાદી આજની છે.',
  sendStatement: 'હિસાબ મોકલો',
  send: 'PDF બનાવીને મોકલો',
  making: 'PDF બને છે…',
}
