export const tabs = {
  Home: 'Home',
  Fields: 'Fields',
  Sharecroppers: 'Shares',
  Reports: 'Reports',
}
