import { insertCrop, listLiveRecords } from '../ledger'
import { createPhone, launchApp, speakTranscript, tapControls } from '../phone'

it('files the entry under the spoken crop, not the row that was tapped', async () => {
  const phone = await createPhone({ language: 'gu' })
  insertCrop(phone.ledger, { cropName: 'wheat', seasonName: 'rabi' })
  const cotton = insertCrop(phone.ledger, { cropName: 'cotton' })
  await launchApp(phone)

  await tapControls('બોલીને લખો: ઘઉં · North plot')
  await speakTranscript(phone, 'be hajaar majoori kapaas-ma')
  await tapControls('સાચવો')

  expect(listLiveRecords(phone.ledger, 'entry')).toMatchObject([
    { amountPaise: 2_000_00, category: 'labour', cropSeasonId: cotton.id },
  ])
})
