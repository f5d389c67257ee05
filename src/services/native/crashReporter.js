import Bugsnag from '@bugsnag/react-native';

/** @import {CrashReporter} from '../interfaces' */

// The engine writes these messages, which name identifiers. Any other message
// can quote a server response, and therefore a medicine or a reading.
const ENGINE_ERROR_CLASSES = ['TypeError', 'ReferenceError'];
const ALLOWED_METADATA_SECTIONS = ['app', 'device'];

const redactEvent = event => {
  event.errors
    .filter(error => !ENGINE_ERROR_CLASSES.includes(error.errorClass))
    .forEach(error => {
      error.errorMessage = '[REDACTED]';
    });
  Object.keys(event.toJSON().metaData)
    .filter(section => !ALLOWED_METADATA_SECTIONS.includes(section))
    .forEach(section => event.clearMetadata(section));
};

/**
 * Starts Bugsnag's JavaScript layer. The API key and the breadcrumb types can
 * only be set natively, in MainApplication.kt and AppDelegate.swift.
 * @returns {CrashReporter} The Bugsnag adapter.
 */
export const startCrashReporter = () => {
  Bugsnag.start({ onError: redactEvent });
  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    notify: error => Bugsnag.notify(error),
  };
};
