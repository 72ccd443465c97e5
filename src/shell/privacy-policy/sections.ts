/** The stores also need this text at a web address, so docs/privacy.md repeats it. */
export const PRIVACY_POLICY_SECTIONS = [
  {
    title: 'What we collect',
    text: 'Nothing. IRL Streaming has no account, ads, analytics or tracking, and sends nothing to its developers.',
  },
  {
    title: 'Camera and microphone',
    text: 'Picture and sound go only to the destinations that you add, to recordings on this phone, and to the remote panel if you turn it on. A relay or a spare phone that you choose carries the stream on its way. The stream is encrypted only with RTMPS or an SRT passphrase.',
  },
  {
    title: 'Other services',
    text: 'For the chat channels that you add, the app contacts Twitch, Kick and Kick’s provider Pusher, and loads emotes from them, 7TV, BetterTTV and FrankerFaceZ. A web source loads from its own site, which may set cookies. These services see your IP address and what is asked of them, and their own policies apply. If you turn on speech, the text goes to your phone’s speech engine. An online voice sends it on to that engine’s maker.',
  },
  {
    title: 'Your other devices',
    text: 'The remote panel, OBS control and Moblink stay off until you set them up. They then exchange controls and status, such as battery and heat, with the devices that you connect.',
  },
  {
    title: 'What stays on this phone',
    text: 'Settings, destinations, overlays and their images, data counts, recordings, the timeline and the error log stay on this phone and out of cloud backups. Keys and passwords are in its keychain. A backup, a recording or a log leaves the app only when you share or save it.',
  },
  {
    title: 'Deleting your data',
    text: 'Your data is kept until you delete it in the app, or delete the app. An iPhone keeps its keychain afterwards, so delete your destinations and sources first. You can withdraw any permission in the phone’s settings.',
  },
];
