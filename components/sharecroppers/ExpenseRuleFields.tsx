import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { FieldGroup } from '@/components/ui/FieldGroup'
import { OptionRow } from '@/components/ui/OptionRow'
import { SelectField } from '@/components/ui/SelectField'
import { CATEGORY_STYLES } from '@/constants/categoryStyles'
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/domain/categories'
import { EXPENSE_RULES, type ExpenseRule } from '@/domain/records'
import { getExceptions, getExpenseRule } from '@/domain/shareTerms'

import type { TermsValues } from './termsForm'

export function ExpenseRuleFields(): ReactNode {
  const { t } = useTranslation()
  const { field: ruleField } = useController<TermsValues, 'expenseRule'>({ name: 'expenseRule' })
  const { field: exceptionsField } = useController<TermsValues, 'categoryExpenseRules'>({
    name: 'categoryExpenseRules',
  })
  const terms = { expenseRule: ruleField.value, categoryExpenseRules: exceptionsField.value }
  const [isExpanded, setIsExpanded] = useState(() =>
    Object.entries(getExceptions(terms)).some(
      ([category, rule]) => category !== 'labour' || rule !== 'sharecropper_pays',
    ),
  )
  const ruleOptions = EXPENSE_RULES.map((rule) => ({
    value: rule,
    label: t(`sharecroppers.rule.${rule}`),
  }))
  const hasLabourException = getExpenseRule(terms, 'labour') === 'sharecropper_pays'

  function setCategoryRule(category: ExpenseCategory, rule: ExpenseRule): void {
    exceptionsField.onChange(
      getExceptions({
        ...terms,
        categoryExpenseRules: { ...terms.categoryExpenseRules, [category]: rule },
      }),
    )
  }

  return (
    <FieldGroup label={t('sharecroppers.expenseRule')}>
      {ruleOptions.map(({ value, label }) => (
        <OptionRow
          key={value}
          label={label}
          isSelected={value === terms.expenseRule}
          onPress={() => ruleField.onChange(value)}
        />
      ))}
      {isExpanded ? (
        EXPENSE_CATEGORIES.map((category) => (
          <SelectField
            key={category}
            icon={CATEGORY_STYLES[category].icon}
            label={t(`terms.category.${category}`)}
            options={ruleOptions}
            value={getExpenseRule(terms, category)}
            onChange={(rule) => setCategoryRule(category, rule)}
          />
        ))
      ) : (
        <>
          {terms.expenseRule !== 'sharecropper_pays' && (
            <OptionRow
              role="checkbox"
              {...CATEGORY_STYLES.labour}
              label={t('sharecroppers.labourException')}
              isSelected={hasLabourException}
              onPress={() =>
                setCategoryRule(
                  'labour',
                  hasLabourException ? terms.expenseRule : 'sharecropper_pays',
                )
              }
            />
          )}
          <Button
            variant="text"
            icon="plus"
            label={t('sharecroppers.moreExceptions')}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </FieldGroup>
  )
}
