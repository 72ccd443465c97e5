name: Phone builds

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

env:
  EXPO_NO_TELEMETRY: 1
  VCPKG_DISABLE_METRICS: 1

defaults:
  run:
    # An explicit shell turns on pipefail.
    shell: bash

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: ./.github/actions/set-up
      - run: npx expo prebuild --platform android --no-install
      - name: Build the APK
        working-directory: android
        run: JAVA_HOME="$JAVA_HOME_17_X64" ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
      - uses: actions/upload-artifact@v6
        with:
          name: android-apk-debug-signed
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 90
    env:
      # The oldest Xcode that Expo 57 supports.
      DEVELOPER_DIR: /Applications/Xcode_26.4.app/Contents/Developer
    steps:
      - uses: actions/checkout@v6
      - uses: ./.github/actions/set-up
      - run: npx expo prebuild --platform ios --no-install
      - run: pod install
        working-directory: ios
      - name: Build the unsigned app
        working-directory: ios
        run: |
          xcodebuild build -workspace IRLStreaming.xcworkspace -scheme IRLStreaming -configuration Release \
            -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO | tee xcodebuild.log | xcbeautify
      - if: failure()
        uses: actions/upload-artifact@v6
        with:
          name: xcodebuild-log
          path: ios/xcodebuild.log
