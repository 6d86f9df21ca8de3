export const tabs = {
  Home: 'Home',
  Fields: 'Fields',
}
