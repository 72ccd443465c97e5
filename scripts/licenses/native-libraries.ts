export interface NativeLibrary {
  name: string;
  /** An SPDX identifier. */
  license: string;
  owner: string;
  /** The GitHub repository. MPL-2.0 requires that users are told where the source is. */
  repository: string;
}

const META = 'Meta Platforms, Inc. and affiliates';

/** The libraries that come from vcpkg, Maven and CocoaPods, React Native's own included. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'libsrt', license: 'MPL-2.0', owner: 'Haivision Systems Inc.', repository: 'Haivision/srt' },
  {
    name: 'OpenSSL',
    license: 'Apache-2.0',
    owner: 'The OpenSSL Project Authors',
    repository: 'openssl/openssl',
  },
  { name: 'Boost', license: 'BSL-1.0', owner: 'The Boost authors', repository: 'boostorg/boost' },
  { name: 'JSON for Modern C++', license: 'MIT', owner: 'Niels Lohmann', repository: 'nlohmann/json' },
  { name: 'ZXing', license: 'Apache-2.0', owner: 'ZXing authors', repository: 'zxing/zxing' },
  {
    name: 'AndroidX',
    license: 'Apache-2.0',
    owner: 'The Android Open Source Project',
    repository: 'androidx/androidx',
  },
  {
    name: 'mDNSResponder',
    license: 'Apache-2.0',
    owner: 'Apple Inc.',
    repository: 'apple-oss-distributions/mDNSResponder',
  },
  { name: 'Kotlin', license: 'Apache-2.0', owner: 'JetBrains s.r.o.', repository: 'JetBrains/kotlin' },
  { name: 'OkHttp', license: 'Apache-2.0', owner: 'Square, Inc.', repository: 'square/okhttp' },
  { name: 'Hermes', license: 'MIT', owner: META, repository: 'facebook/hermes' },
  { name: 'Folly', license: 'Apache-2.0', owner: META, repository: 'facebook/folly' },
  { name: 'fbjni', license: 'Apache-2.0', owner: META, repository: 'facebookincubator/fbjni' },
  { name: 'Fresco', license: 'MIT', owner: META, repository: 'facebook/fresco' },
  { name: 'SoLoader', license: 'Apache-2.0', owner: META, repository: 'facebook/SoLoader' },
  { name: 'glog', license: 'BSD-3-Clause', owner: 'Google Inc.', repository: 'google/glog' },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    owner: 'The V8 project authors',
    repository: 'google/double-conversion',
  },
  { name: 'fast_float', license: 'MIT', owner: 'The fast_float authors', repository: 'fastfloat/fast_float' },
  { name: 'fmt', license: 'MIT', owner: 'Victor Zverovich and contributors', repository: 'fmtlib/fmt' },
  { name: 'SPAlert', license: 'MIT', owner: 'Ivan Vorobei', repository: 'ivanvorobei/SPAlert' },
  { name: 'SPIndicator', license: 'MIT', owner: 'Ivan Vorobei', repository: 'ivanvorobei/SPIndicator' },
];
