import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'

import { LIMITS } from '@/config/limits'

import { IconButton } from '../ui/IconButton'
import { Input } from '../ui/Input'

const DEBOUNCE_DELAY_MS = 300

export type SearchFieldProps = {
  placeholder: string
  searchTerm: string | undefined
  onSearch: (searchTerm: string | undefined) => void
}

/** Reports the trimmed text after a pause in typing, or undefined when it is blank. */
export function SearchField({ placeholder, searchTerm, onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState(searchTerm ?? '')
  const [previousSearchTerm, setPreviousSearchTerm] = useState(searchTerm)
  const typedTerm = text.trim() || undefined

  if (searchTerm !== previousSearchTerm) {
    setPreviousSearchTerm(searchTerm)
    if (searchTerm === undefined) setText('')
  }

  const reportTypedTerm = useEffectEvent(() => {
    if (typedTerm !== searchTerm) onSearch(typedTerm)
  })

  useEffect(() => {
    const timeout = setTimeout(() => reportTypedTerm(), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [typedTerm])

  return (
    <Input
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search"
      value={text}
      onChangeText={setText}
      maxLength={LIMITS.searchTermMaxLength}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={text !== '' && <IconButton icon="close-circle" label="Clear search" onPress={() => setText('')} />}
    />
  )
}
