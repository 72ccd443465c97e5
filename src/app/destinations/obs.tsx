export { ObsSetupScreen as default } from '../../features/obs/ObsSetupScreen';
