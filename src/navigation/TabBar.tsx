import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { SHADOWS } from '@/theme/tokens'
import { useWindowLayout } from '@/theme/useWindowLayout'

/** Each of these icons also has an outline variant. */
type TabIconName = 'document-text' | 'grid' | 'warning' | 'people' | 'person-add' | 'person'

const ICONS_BY_ROUTE_NAME: Record<string, TabIconName> = {
  MyReports: 'document-text',
  Dashboard: 'grid',
  Incidents: 'warning',
  Requests: 'person-add',
  Users: 'people',
  Profile: 'person',
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      className="rounded-t-3xl bg-surface"
      style={[SHADOWS.tabBar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View role="tablist" className="w-full max-w-readable flex-row self-center px-1">
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            label={descriptors[key]?.options.title ?? name}
            badge={descriptors[key]?.options.tabBarBadge}
            icon={ICONS_BY_ROUTE_NAME[name]}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          />
        ))}
      </View>
    </View>
  )
}

type TabButtonProps = {
  label: string
  icon?: TabIconName
  badge?: string | number
  isSelected: boolean
  onPress: () => void
}

function TabButton({ label, icon, badge, isSelected, onPress }: TabButtonProps): ReactNode {
  const { isCompact } = useWindowLayout()
  return (
    <Pressable
      role="tab"
      aria-label={badge === undefined ? label : `${label}, ${badge} waiting`}
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-1 items-center justify-center active:opacity-50',
        isCompact ? 'flex-row gap-2' : 'gap-1 py-2.5',
      )}
    >
      <View
        className={clsx(
          'h-8 items-center justify-center rounded-full',
          isCompact ? 'w-10' : 'w-14',
          isSelected ? 'bg-brandTint' : 'bg-surface',
        )}
      >
        {icon && (
          <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={isSelected ? 'brandText' : 'textMuted'} />
        )}
        {badge !== undefined && (
          <View
            className={clsx(
              'absolute -top-1 min-w-[18px] items-center rounded-full bg-brand px-1 py-px',
              isCompact ? '-right-1.5' : 'right-0',
            )}
          >
            <Text allowFontScaling={false} className="text-pill font-bold text-onBrand">
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={clsx('text-pill', isSelected ? 'font-bold text-brandText' : 'font-medium text-textMuted')}
      >
        {label}
      </Text>
    </Pressable>
  )
}
