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
  Linking,
  PermissionsAndroid,
  Platform,
  Settings,
  Share,
  Vibration,
} from 'react-native';
import * as keychain from 'react-native-keychain';
import { VisionCamera } from 'react-native-vision-camera';
import Zeroconf from 'react-native-zeroconf';
import { createAndroidPower, createIosPrivacy } from 'stream-engine/native';
import { getEngine } from '../native/engine';
import { platform } from '../native/platform';
import { Preview } from '../views/Preview';
import { RemoteImage } from '../views/RemoteImage';
import { WebTile } from '../views/WebTile';

export const phoneLibraries = {
  platform,
  appVersion: Constants.expoConfig?.version,
  accelerometer: Accelerometer,
  battery,
  brightness,
  errorUtils: ErrorUtils,
  fileSystem,
  hermes: HermesInternal,
  keepAwake,
  keychain,
  reactNative: {
    AppRegistry,
    AppState,
    BackHandler,
    Dimensions,
    Linking,
    PermissionsAndroid,
    Platform,
    Settings,
    Share,
    Vibration,
  },
  screenOrientation,
  sharing,
  speech,
  streamEngine: { createAndroidPower, createIosPrivacy, getEngine },
  views: { Preview, RemoteImage, WebTile },
  visionCamera: VisionCamera,
  Zeroconf,
};

export type PhoneLibraries = typeof phoneLibraries;
