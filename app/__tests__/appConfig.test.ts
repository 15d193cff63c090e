import { expo } from '../../app.json';
import en from '../../assets/locales/en.json';
import ko from '../../assets/locales/ko.json';

// iOS ends an app that lacks this text when the share sheet's Save Image is chosen.
test('the reason for saving to the photo library is given, in both languages', () => {
  const [base, english, korean] = [expo.ios.infoPlist, en.ios, ko.ios].map(
    (texts) => texts.NSPhotoLibraryAddUsageDescription,
  );
  expect(base).toMatch(/photos/);
  expect(english).toBe(base);
  expect(korean).toMatch(/사진/);
});
