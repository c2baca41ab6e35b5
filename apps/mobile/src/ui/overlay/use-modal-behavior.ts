export { useAndroidBack as useModalBehavior } from '../use-android-back';
