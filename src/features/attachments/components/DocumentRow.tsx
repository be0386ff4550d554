import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState, type ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { FieldError } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { IconBadge } from '@/components/ui/IconBadge'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { Attachment } from '@/services/api/types'
import { getErrorMessage } from '@/services/AppError'
import { useAppDispatch } from '@/store/hooks'
import { formatFileSize, joinDetails } from '@/utils/text'

import { downloadAttachment } from '../downloadAttachment'
import { KIND_APPEARANCES } from '../fileTypes'
import { useFileOpener } from '../useFileOpener'

export function DocumentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const dispatch = useAppDispatch()
  const isOnScreenRef = useRef(false)
  const { openFile, noViewerSheet } = useFileOpener()
  const [downloadedFraction, setDownloadedFraction] = useState(0)
  const { fileName, mimeType, sizeBytes, kind } = attachment
  const { label, icon, tone } = KIND_APPEARANCES[kind]

  useFocusEffect(
    useCallback(() => {
      isOnScreenRef.current = true
      return () => {
        isOnScreenRef.current = false
      }
    }, []),
  )

  const { run, isRunning, error } = useAsyncAction(async () => {
    setDownloadedFraction(0)
    const uri = await dispatch(downloadAttachment({ attachment }, setDownloadedFraction))
    setDownloadedFraction(1)
    // After a slow download, a viewer must not cover whatever the user has moved on to.
    if (isOnScreenRef.current) await openFile({ uri, fileName, mimeType })
  })
  const errorMessage = error ? getErrorMessage(error) : undefined

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Open ${fileName}`}
        accessibilityHint={errorMessage}
        aria-busy={isRunning}
        onPress={() => run()}
        className="gap-2 rounded-xl border border-border bg-surfaceMuted p-2.5 active:opacity-75"
      >
        <View className="flex-row items-center gap-3">
          <IconBadge icon={icon} tone={tone} size={36} />
          <View className="flex-1">
            <Text numberOfLines={2} className="text-secondary font-semibold text-textPrimary">
              {fileName}
            </Text>
            {isRunning && <ProgressBar label={`Downloading ${fileName}`} fraction={downloadedFraction} />}
            {!isRunning && !error && (
              <Text className="text-caption text-textMuted">{joinDetails(label, formatFileSize(sizeBytes))}</Text>
            )}
          </View>
          <Icon name={error ? 'refresh' : 'open-outline'} size={18} />
        </View>
        {errorMessage && <FieldError message={errorMessage} />}
      </Pressable>
      {noViewerSheet}
    </>
  )
}
