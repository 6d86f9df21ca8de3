import { AllEntriesScreen } from './AllEntriesScreen'
import { EntryFormScreen } from './EntryFormScreen'
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen'
import { VoiceEntryScreen } from './VoiceEntryScreen'

export const entryScreens = {
  AllEntries: AllEntriesScreen,
  EntryForm: EntryFormScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  VoiceEntry: VoiceEntryScreen,
}
