import { sortBy } from 'es-toolkit';
import type { EncoderSetup, StreamVideoCodec } from 'stream-engine';
import type { AndroidMedia, VideoEncoderInfo } from 'stream-engine/native';

/** Apple states its encoder's delay in TN2258. */
export const IOS_ENCODER_SETUP: EncoderSetup = { audioPrimingLength: 2112 };
/** Android's encoder delays the audio by 1,600 to 2,048 samples. */
const ANDROID_PRIMING_LENGTH = 1600;

/** Some ingest services reject the output of Samsung's own AAC encoder, so Android's is preferred. */
function selectAacEncoder(names: string[]): string | undefined {
  return names.find((name) => name.startsWith('c2.android.')) ?? names[0];
}

function rankVideoEncoders(encoders: VideoEncoderInfo[]): VideoEncoderInfo[] {
  const hardwareEncoders = encoders.filter(({ isHardwareAccelerated }) => isHardwareAccelerated);
  // Software encoders are too slow to fall back on, but an emulator has no other.
  const usableEncoders = hardwareEncoders.length > 0 ? hardwareEncoders : encoders;
  // From Android 12, the variable mode has a quality floor that overrides low bitrates.
  return sortBy(usableEncoders, [({ supportsConstantBitrate }) => !supportsConstantBitrate]);
}

/** Best first. An encoder may refuse a profile or priority that it advertises, so each is also tried without. */
export function listAndroidEncoderSetups(media: AndroidMedia, codec: StreamVideoCodec): EncoderSetup[] {
  const audioEncoderName = selectAacEncoder(media.listAacEncoderNames());
  return rankVideoEncoders(media.listVideoEncoders(codec)).flatMap((encoder) => {
    const basicSetup: EncoderSetup = {
      audioPrimingLength: ANDROID_PRIMING_LENGTH,
      audioEncoderName,
      videoEncoderName: encoder.name,
      usesConstantBitrate: encoder.supportsConstantBitrate,
    };
    const usesHighProfile = codec === 'h264' && encoder.supportsHighProfile;
    return [{ ...basicSetup, usesHighProfile, hasRealtimePriority: true }, basicSetup];
  });
}
