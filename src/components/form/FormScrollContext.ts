import { createContext, type RefObject } from 'react'

type Scrollable = { scrollTo: (position: { y: number }) => void }

export const FormScrollContext = createContext<RefObject<Scrollable | null>>({ current: null })
