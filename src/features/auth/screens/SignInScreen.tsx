import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react'
import { Text, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmailField } from '@/components/form/EmailField'
import { PasswordField } from '@/components/form/PasswordField'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { TextButton } from '@/components/ui/TextButton'
import { DutyPhoneButton } from '@/features/dutyPhone/DutyPhoneButton'
import type { AuthScreenProps } from '@/navigation/types'
import { useWindowLayout } from '@/theme/useWindowLayout'

import { BrandHero } from '../components/BrandHero'
import { ConfirmEmailButton } from '../components/ConfirmEmailButton'
import { SignInErrorBanner } from '../components/SignInErrorBanner'
import { useSignInForm } from '../useSignInForm'

// The space under the focused field that keeps the Sign in button above the keyboard.
const BUTTON_CLEARANCE = 150

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>): ReactNode {
  const insets = useSafeAreaInsets()
  const { isCompact } = useWindowLayout()
  const { control, error, isSubmitting, submit, setFocus, getValues } = useSignInForm()
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  const formOffsetRef = useRef(0)

  useEffect(() => {
    // The error is above the fields, so a small screen may have scrolled past it to reach the button.
    if (error !== null) scrollViewRef.current?.scrollTo({ y: formOffsetRef.current })
  }, [error])

  return (
    <View className="flex-1 bg-surface">
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        disableScrollOnKeyboardHide
        bottomOffset={isCompact ? 16 : BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <BrandHero />
        <View
          className="w-full max-w-md grow gap-4 self-center p-6"
          onLayout={({ nativeEvent }) => {
            formOffsetRef.current = nativeEvent.layout.y - insets.top
          }}
        >
          {route.params && error === null && (
            <Banner isAnnounced tone="success" icon="checkmark-circle" message={route.params.notice} />
          )}
          <SignInErrorBanner error={error} />
          {error?.code === 'awaiting_approval' && (
            <View>
              <ConfirmEmailButton email={getValues('email').trim()} variant="secondary" />
            </View>
          )}
          <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
          <PasswordField
            control={control}
            name="password"
            label="Password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <View className="-my-3 self-end">
            <TextButton
              label="Forgot password?"
              onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            />
          </View>
          <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
          <View className="flex-row flex-wrap items-center justify-center">
            <Text className="text-secondary text-textSecondary">New here?</Text>
            <TextButton label="Register" onPress={() => navigation.navigate('Register')} />
          </View>
          <View className="mt-auto gap-2">
            <DutyPhoneButton />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  )
}
