import colorTokens from '@tafaddal/domain/color-tokens.json';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

const APPLICATION_ID = 'app.tafaddal.inbox';
const BRAND_COLOR = colorTokens.light.brand;

const TEXTS = {
  en: {
    CFBundleDisplayName: 'Tafaddal',
    NSPhotoLibraryUsageDescription: 'Tafaddal uses the photos you choose to send them to a customer.',
    NSMicrophoneUsageDescription:
      'Tafaddal uses the microphone when you record a voice reply or dictate a request to the assistant.',
    NSCameraUsageDescription: 'Tafaddal uses the camera when you take a photo to send to a customer.',
    NSPhotoLibraryAddUsageDescription: 'Tafaddal adds a photo to your library when you save it from a conversation.',
    NSSpeechRecognitionUsageDescription: 'Tafaddal turns your speech into text on this device.',
  },
  ar: {
    CFBundleDisplayName: 'تفضّل',
    NSPhotoLibraryUsageDescription: 'يستخدم تفضّل الصور التي تختارها لإرسالها إلى العميل.',
    NSMicrophoneUsageDescription: 'يستخدم تفضّل الميكروفون عندما تسجّل رداً صوتياً أو تُملي طلبك على المساعد.',
    NSCameraUsageDescription: 'يستخدم تفضّل الكاميرا عندما تلتقط صورة لإرسالها إلى العميل.',
    NSPhotoLibraryAddUsageDescription: 'يضيف تفضّل الصورة إلى صورك عندما تحفظها من محادثة.',
    NSSpeechRecognitionUsageDescription: 'يحوّل تفضّل كلامك إلى نص على هذا الجهاز.',
  },
};

// `false` in any one plugin would remove the microphone permission for all of them.
const microphonePermission = TEXTS.en.NSMicrophoneUsageDescription;

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo resolves assets from the root of the project that uses this configuration.
  const getAssetPath = (name: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;

  return {
    name: TEXTS.en.CFBundleDisplayName,
    slug: 'tafaddal',
    version: '2.0.0',
    scheme: 'tafaddal',
    icon: getAssetPath('icon.png'),
    primaryColor: BRAND_COLOR,
    userInterfaceStyle: 'automatic',
    locales: {
      en: { ios: TEXTS.en, android: { app_name: TEXTS.en.CFBundleDisplayName } },
      ar: { ios: TEXTS.ar, android: { app_name: TEXTS.ar.CFBundleDisplayName } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // The share sheet's Save Image needs it.
        NSPhotoLibraryAddUsageDescription: TEXTS.en.NSPhotoLibraryAddUsageDescription,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // The offline cache holds customers' messages.
      allowBackup: false,
      // Added by Expo's template and modules. The system photo picker needs no storage permission.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    web: { name: TEXTS.ar.CFBundleDisplayName, output: 'single', lang: 'ar', favicon: getAssetPath('favicon.png') },
    plugins: [
      // An app built with Xcode 27 crashes at launch without the UIScene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-splash-screen', { image: getAssetPath('splash-icon.png'), imageWidth: 120, backgroundColor: BRAND_COLOR }],
      [
        'expo-image-picker',
        {
          photosPermission: TEXTS.en.NSPhotoLibraryUsageDescription,
          cameraPermission: TEXTS.en.NSCameraUsageDescription,
          microphonePermission,
        },
      ],
      [
        'expo-speech-recognition',
        { speechRecognitionPermission: TEXTS.en.NSSpeechRecognitionUsageDescription, microphonePermission },
      ],
      ['expo-audio', { enableBackgroundPlayback: false, microphonePermission }],
      ['expo-notifications', { icon: getAssetPath('splash-icon.png'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
  };
}
