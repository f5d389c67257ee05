// The device capabilities that an entry point hands to the app. Release
// implementations are in ./native.

/** @import {ComponentType} from 'react' */

/**
 * @typedef {object} Adapters
 * @property {object} bluetooth Bluetooth transport of the ring service.
 * @property {SecureStorage} secureStorage Keychain or Keystore.
 * @property {Permissions} permissions Runtime permissions.
 * @property {Notifications} notifications Local notifications.
 * @property {ImagePicker} imagePicker Camera and photo library.
 * @property {DatePicker} datePicker Date and time dialogs.
 * @property {Share} share System share sheet.
 * @property {Speech} speech Text to speech.
 * @property {Haptics} haptics Vibration feedback.
 * @property {BackgroundTasks} backgroundTasks Work outside the foreground.
 * @property {CrashReporter} crashReporter Error reporting.
 */

/**
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem Resolves to null for a missing key. Rejects when the store is unreadable, which does not mean that the key is missing.
 * @property {(key: string, value: string) => Promise<void>} setItem Stores `value`.
 * @property {(key: string) => Promise<void>} removeItem Also resolves for a missing key.
 */

/**
 * `denied` can be requested again; `blocked` changes only in system settings.
 * @typedef {'granted' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus
 */

/**
 * @typedef {object} Permissions
 * @property {() => Promise<PermissionStatus>} checkBluetooth Shows no prompt. Android reports `blocked` as `denied` here.
 * @property {() => Promise<PermissionStatus>} requestBluetooth Prompts if necessary.
 * @property {() => Promise<PermissionStatus>} requestCamera Prompts if necessary.
 * @property {() => Promise<void>} openSettings Opens the app's system settings.
 */

/** @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission */

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification with the same id is replaced.
 * @property {string} title Plain text.
 * @property {string} body Plain text.
 * @property {object} [data] Any JSON object; returned unchanged on a press.
 * @property {'alerts' | 'messages' | 'reminders'} channel Sets the importance.
 */

/** @typedef {LocalNotification & {at: Date}} ScheduledNotification */
/** @typedef {{id: string, data: object}} NotificationPress */

/**
 * @typedef {object} Notifications
 * @property {() => Promise<NotificationPermission>} getPermission Shows no prompt.
 * @property {() => Promise<NotificationPermission>} requestPermission Prompts if necessary.
 * @property {(notification: LocalNotification) => Promise<void>} display Shows it now, in the foreground too.
 * @property {(notification: ScheduledNotification) => Promise<void>} schedule Rejects unless `at` is in the future. Keep at most 50 scheduled.
 * @property {(id: string) => Promise<void>} cancel Removes a displayed or scheduled notification.
 * @property {() => Promise<void>} cancelAll Removes all displayed and scheduled notifications.
 * @property {() => Promise<ScheduledNotification[]>} listScheduled Those that have not fired.
 * @property {(listener: (press: NotificationPress) => void) => () => void} onPress Returns the unsubscribe function.
 * @property {() => Promise<NotificationPress | null>} getInitialPress The press that occurred before any listener subscribed; returned once.
 * @property {() => Promise<void>} openSettings Opens the app's notification settings.
 * @property {() => Promise<boolean>} hasExactAlarmPermission False when Android may delay scheduled notifications.
 * @property {() => Promise<void>} openExactAlarmSettings Opens Android's "Alarms & reminders" setting.
 */

/**
 * @typedef {object} Photo
 * @property {string} uri Source for an `Image`.
 */

/**
 * Picks resolve to an empty array on cancellation, and reject with an
 * error whose `code` is `camera_unavailable`, `permission` or `others`.
 * @typedef {object} ImagePicker
 * @property {() => Promise<Photo[]>} takePhoto Call `permissions.requestCamera` first.
 * @property {(options?: {limit?: number}) => Promise<Photo[]>} pickPhotos Needs no permission. `limit` defaults to 1.
 * @property {(uri: string) => Promise<object>} createUploadPart Returns the `FormData` value for a photo's `uri`, after a restart too.
 */

/**
 * Dates are in the phone's time zone. Both methods resolve to null on cancellation.
 * @typedef {object} DatePicker
 * @property {(options: {value: Date, minimumDate?: Date, maximumDate?: Date}) => Promise<Date | null>} pickDate Read only the result's calendar date.
 * @property {(options: {value: Date}) => Promise<Date | null>} pickTime Read only the result's hour and minute.
 * @property {ComponentType} Host Mounted once, inside the theme and safe-area providers.
 */

/**
 * Both methods also resolve when the user dismisses the sheet.
 * @typedef {object} Share
 * @property {(content: {title: string, message: string}) => Promise<void>} shareText Shares plain text.
 * @property {(file: {fileName: string, mimeType: string, base64: string}) => Promise<void>} shareFile `fileName` includes its extension.
 */

/**
 * @typedef {object} Speech
 * @property {(text: string) => Promise<void>} speak Interrupts current speech. Resolves when `text` has finished or is stopped; rejects if the phone has no speech engine.
 * @property {() => Promise<void>} stop Stops current speech.
 */

/**
 * @typedef {object} Haptics
 * @property {(type: 'light' | 'medium' | 'heavy' | 'success' | 'error') => void} trigger Follows the system's haptics setting.
 */

/**
 * @typedef {object} BackgroundTasks
 * @property {(task: () => Promise<void>) => Promise<void>} registerPeriodicTask The system calls `task` at most every 15 minutes, with or without a mounted UI.
 * @property {(notice: {title: string, body: string}) => Promise<void>} startForegroundService Keeps the Android process alive behind an ongoing notification. No effect on iOS.
 * @property {() => Promise<void>} stopForegroundService No effect unless it is running.
 */

/**
 * @typedef {object} CrashReporter
 * @property {(userId: string | null) => void} setUserId Null after sign-out.
 * @property {(error: Error) => void} notify Reports a handled error.
 */

export {};
