import type { Option } from '@/components/ui/option'
import { getCropStyle } from '@/constants/cropStyles'
import type { FieldCrop } from '@/domain/crops'
import { useFormatter } from '@/hooks/useFormatter'
import { joinFacts } from '@/locales/formatter'

/** Returns the function that presents a crop in a list of choices. */
export function useCropOption(): (crop: FieldCrop) => Option<string> {
  const { formatCropName, formatPeriod } = useFormatter()
  return (crop) => ({
    value: crop.id,
    label: formatCropName(crop.cropName),
    caption: joinFacts(crop.fieldName, formatPeriod(crop)),
    ...getCropStyle(crop.cropName),
  })
}
