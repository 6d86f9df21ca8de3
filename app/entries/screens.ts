import { EntryFormScreen } from './EntryFormScreen'
import { VoiceEntryScreen } from './VoiceEntryScreen'

export const entryScreens = { EntryForm: EntryFormScreen, VoiceEntry: VoiceEntryScreen }
