export const boundary = {
  title: 'Mark the boundary',
}
