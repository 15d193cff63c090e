// expo-calendar's two native modules, after their Swift and Kotlin source. The library's JavaScript runs on top.
import { Platform } from 'react-native';

// The presets pose as Expo Go, where the library has no calendar.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const FRESH_PHONE = {
  isAllowed: true,
  canList: true,
  canDelete: true,
  hasCalendarApp: true,
  refusedTitle: null,
};

/** A test changes the phone through this, and reads the stored `events` and the opened `forms` from it. */
export const deviceCalendar = {};

/** `isMain`: the default calendar on iOS, its account's primary one on Android. */
export function inventCalendar(title, account, { isMain = false, isWritable = true, ...onAndroid } = {}) {
  const calendar = {
    id: `${account}/${title}`,
    title,
    source: account && { name: account },
    allowsModifications: isWritable,
  };
  return Platform.OS === 'ios'
    ? { ...calendar, isDefault: isMain }
    : { ...calendar, isPrimary: isMain, isVisible: true, isSynced: true, ...onAndroid };
}

let isGranted;
let lastId = 0;

function requirePermission() {
  if (!isGranted) throw new Error('Calendar permission is required.');
}

class ExpoCalendarEvent {
  async delete() {
    if (!deviceCalendar.canDelete) throw new Error('Event could not be deleted');
    deviceCalendar.events = deviceCalendar.events.filter(({ id }) => id !== this.id);
  }
}

class ExpoCalendar {
  async createEvent(details) {
    requirePermission();
    if (!this.allowsModifications || details.title === deviceCalendar.refusedTitle) {
      throw new Error('Event could not be created');
    }
    const event = { ...details, id: String(++lastId), calendarId: this.id };
    deviceCalendar.events.push(event);
    return Object.assign(new ExpoCalendarEvent(), event);
  }
}

const toSharedObject = (calendar) => Object.assign(new ExpoCalendar(), calendar, { isDefault: undefined });

globalThis.expo.modules.CalendarNext = {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  async requestCalendarPermissions() {
    isGranted = deviceCalendar.isAllowed;
    return {
      granted: isGranted,
      status: isGranted ? 'granted' : 'denied',
      canAskAgain: false,
      expires: 'never',
    };
  },
  async getCalendars(type) {
    requirePermission();
    if (Platform.OS === 'ios' && type !== 'event') throw new Error('Reminders permission is required.');
    if (!deviceCalendar.canList) throw new Error('String value not found for column `allowedAttendeeTypes`');
    return deviceCalendar.calendars.map(toSharedObject);
  },
  getDefaultCalendarSync() {
    const calendar = deviceCalendar.calendars.findLast(({ isDefault }) => isDefault);
    if (!calendar) throw new Error('Could not find the default calendar');
    return toSharedObject(calendar);
  },
};

globalThis.expo.modules.ExpoCalendar = {
  async createEventInCalendarAsync(details) {
    if (!deviceCalendar.hasCalendarApp) throw new Error('No Activity found to handle Intent');
    deviceCalendar.forms.push(details);
    return { action: Platform.OS === 'ios' ? 'canceled' : 'done', id: null };
  },
};

beforeEach(() => {
  isGranted = false;
  const calendars = [inventCalendar('Home', 'Cloud', { isMain: true })];
  Object.assign(deviceCalendar, FRESH_PHONE, { calendars, events: [], forms: [] });
});
