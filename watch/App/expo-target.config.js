/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'RopebeatWatch',
  displayName: 'Ropebeat',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  // Prebuild generates Assets.xcassets from the icon and the colours.
  icon: '../../assets/watch-icon.png',
  colors: { $accent: '#00ff88' },
  frameworks: ['AVFoundation', 'CoreMotion', 'HealthKit', 'StoreKit', 'SwiftUI', 'WatchConnectivity', 'WatchKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
