import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'

export interface Option<Value> {
  value: Value
  label: string
  caption?: string
  icon?: IconName
  tone?: Tone
  isDisabled?: boolean
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}
