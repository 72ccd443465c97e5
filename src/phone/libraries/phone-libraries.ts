// The services receive these as parameters, so that tests can pass stand-ins.
import * as battery from 'expo-battery';
import * as brightness from 'expo-brightness';
import Constants from 'expo-constants';
import * as fileSystem from 'expo-file-system';
import * as keepAwake from 'expo-keep-awake';
import * as screenOrientation from 'expo-screen-orientation';
import { Accelerometer } from 'expo-sensors';
import * as sharing from 'expo-sharing';
import * as speech from 'expo-speech';
import {
  AppRegistry,
  AppState,
  BackHandler,
  Dimensions,
  Image,
  Linking,
  PermissionsAndroid,
  PixelRatio,
  Platform,
  Settings,
  Share,
  Vibration,
  View,
} from 'react-native';
import * as keychain from 'react-native-keychain';
import { NitroModules } from 'react-native-nitro-modules';
import { NativeFrameRendererView, VisionCamera } from 'react-native-vision-camera';
import { WebView } from 'react-native-webview';
import Zeroconf from 'react-native-zeroconf';
import type { NativeObjectFactory } from 'stream-engine/native';
import type { PlatformName } from '../native/platform';

export const phoneLibraries = {
  platform: Platform.OS as PlatformName,
  appVersion: Constants.expoConfig?.version,
  accelerometer: Accelerometer,
  battery,
  brightness,
  errorUtils: ErrorUtils,
  fileSystem,
  hermes: HermesInternal,
  keepAwake,
  keychain,
  NativeFrameRendererView,
  nitro: NitroModules as NativeObjectFactory,
  reactNative: {
    AppRegistry,
    AppState,
    BackHandler,
    Dimensions,
    Image,
    Linking,
    PermissionsAndroid,
    PixelRatio,
    Platform,
    Settings,
    Share,
    Vibration,
    View,
  },
  screenOrientation,
  sharing,
  speech,
  visionCamera: VisionCamera,
  WebView,
  Zeroconf,
};

export type PhoneLibraries = typeof phoneLibraries;
