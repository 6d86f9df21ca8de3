export const area = {
  bighaSize: 'Size of a bigha',
  bighaQuestion: 'How big is your bigha?',
  bighaPerAcre: '{{bighaCount}} bigha to the acre',
  squareMetres: '{{value}} m²',
  preset: {
    gujarat: 'Gujarat',
    large_gujarat: 'Large Gujarat',
    pucca: 'Pucca',
    kachcha: 'Kachcha',
  },
  customBigha: 'Another size',
  customBighaLabel: 'Square metres in one bigha',
  customBighaTooSmall: 'Enter square metres, at least {{minimum}}.',
}
