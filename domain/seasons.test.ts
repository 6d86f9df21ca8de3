import {
  formatCropYear,
  getCalendarSeason,
  getDefaultSeason,
  listCropPeriods,
  suggestSeason,
} from './seasons'

const KHARIF_2025 = { seasonName: 'kharif', year: 2025 }
const KHARIF_2026 = { seasonName: 'kharif', year: 2026 }
const RABI_2026 = { seasonName: 'rabi', year: 2026 }
const SUMMER_2026 = { seasonName: 'summer', year: 2026 }

it.each([
  ['2026-06-01', KHARIF_2026],
  ['2026-10-31', KHARIF_2026],
  ['2026-11-01', RABI_2026],
  ['2027-02-28', RABI_2026],
  ['2027-03-01', SUMMER_2026],
  ['2027-05-31', SUMMER_2026],
])('puts %s in %j', (date, expectedSeason) => {
  expect(getCalendarSeason(date)).toEqual(expectedSeason)
})

it('writes a crop year with both calendar years', () => {
  expect(formatCropYear(2026)).toBe('2026–27')
})

describe('getDefaultSeason', () => {
  it('prefers the calendar season to a later one', () => {
    expect(getDefaultSeason([RABI_2026, SUMMER_2026], '2027-01-08')).toEqual(RABI_2026)
  })

  it('falls back to the latest season with a crop', () => {
    expect(getDefaultSeason([KHARIF_2026, KHARIF_2025], '2027-01-08')).toEqual(KHARIF_2026)
  })
})

it('lists each sown year before its seasons, latest year first', () => {
  expect(listCropPeriods([KHARIF_2025, RABI_2026, RABI_2026])).toEqual([
    { seasonName: null, year: 2026 },
    RABI_2026,
    { seasonName: null, year: 2025 },
    KHARIF_2025,
  ])
})

it.each([
  [['kharif'], '2027-01-08', KHARIF_2026],
  [['kharif'], '2027-05-20', { seasonName: 'kharif', year: 2027 }],
  [['rabi'], '2026-10-15', RABI_2026],
  [['kharif', 'summer'], '2027-02-10', SUMMER_2026],
])('suggests for a %j crop on %s the season %j', (usualSeasons, today, expectedSeason) => {
  expect(suggestSeason(usualSeasons, today)).toEqual(expectedSeason)
})
