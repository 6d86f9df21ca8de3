import { area } from './area'
import { boundary } from './boundary'
import { common } from './common'
import { crops } from './crops'
import { entry } from './entry'
import { errors } from './errors'
import { fields } from './fields'
import { home } from './home'
import { onboarding } from './onboarding'
import { settings } from './settings'
import { tabs } from './tabs'
import { terms } from './terms'
import { validation } from './validation'
import { voice } from './voice'

export const gu = {
  area,
  boundary,
  common,
  crops,
  entry,
  errors,
  fields,
  home,
  onboarding,
  settings,
  tabs,
  terms,
  validation,
  voice,
}
