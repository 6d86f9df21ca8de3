import { agreement } from './agreement'
import { area } from './area'
import { backup } from './backup'
import { backupFile } from './backupFile'
import { boundary } from './boundary'
import { common } from './common'
import { credit } from './credit'
import { crops } from './crops'
import { csv } from './csv'
import { deletion } from './deletion'
import { documents } from './documents'
import { entry } from './entry'
import { errors } from './errors'
import { fields } from './fields'
import { history } from './history'
import { home } from './home'
import { lock } from './lock'
import { metrics } from './metrics'
import { onboarding } from './onboarding'
import { permissions } from './permissions'
import { photo } from './photo'
import { privacy } from './privacy'
import { reminders } from './reminders'
import { reports } from './reports'
import { settings } from './settings'
import { sharecroppers } from './sharecroppers'
import { tabs } from './tabs'
import { terms } from './terms'
import { validation } from './validation'
import { voice } from './voice'

export const gu = {
  agreement,
  area,
  backup,
  backupFile,
  boundary,
  common,
  credit,
  crops,
  csv,
  deletion,
  documents,
  entry,
  errors,
  fields,
  history,
  home,
  lock,
  metrics,
  onboarding,
  permissions,
  photo,
  privacy,
  reminders,
  reports,
  settings,
  sharecroppers,
  tabs,
  terms,
  validation,
  voice,
}
