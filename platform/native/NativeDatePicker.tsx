import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { Modal, Platform, StyleSheet, View } from 'react-native'
import { Button } from 'react-native-paper'

import { COLORS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme'
import { parseLocalDate, toLocalDate } from '@/domain/dates'

import type { DatePickerProps } from '../DatePicker'

function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(props.date),
      maximumDate: props.maximumDate ? parseLocalDate(props.maximumDate) : undefined,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, selectedDate) => props.onSelect(toLocalDate(selectedDate)),
      onDismiss: props.onDismiss,
      onError: props.onError,
    })
  })
  useEffect(() => openDialog(), [])
  return null
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(props.date)
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={COLORS.brand}
            value={parseLocalDate(selectedDate)}
            maximumDate={props.maximumDate ? parseLocalDate(props.maximumDate) : undefined}
            onValueChange={(_event, date) => setSelectedDate(toLocalDate(date))}
          />
          <View style={styles.buttons}>
            <Button contentStyle={styles.button} onPress={props.onDismiss}>
              {props.cancelLabel}
            </Button>
            <Button
              mode="contained"
              contentStyle={styles.button}
              onPress={() => props.onSelect(selectedDate)}
            >
              {props.confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  )
}

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.backdrop,
  },
  dialog: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: COLORS.card },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  button: { minHeight: TOUCH_TARGET },
})
