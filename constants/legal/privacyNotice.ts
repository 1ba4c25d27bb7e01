// docs/privacy.md lists the code behind each statement. Change them together.
export function getPrivacyNotice(providerName: string) {
  return {
    introduction:
      'Your vehicles, records and photos are stored on this phone. Milewright has no accounts, ads or analytics.',
    sections: [
      {
        heading: 'AI features',
        paragraphs: [
          `Nothing is sent for AI until you allow it. After that, each diagnosis, receipt or annual summary you ask for goes through our server to ${providerName}. The AI access page lists everything each one sends, and you can turn it off there at any time.`,
          `Location tags are removed from photos, but anything visible in one is sent, such as a name on a receipt. Our server doesn't keep your photos, notes or answers. ${providerName} may keep them for a time under its own policy.`,
        ],
      },
      {
        heading: 'Our server',
        paragraphs: [
          "Our server runs on Google's Firebase. The first time the app needs it, Firebase gives this installation a random ID that has no name or email address. Firebase keeps that ID and, if you subscribe, the date Pro ends. It also logs the time and network address of requests.",
        ],
      },
      {
        heading: 'Purchases',
        paragraphs: [
          "Apple or Google takes the payment, and we never see your card. The app sends the purchase's ID to our server, which asks that store whether the subscription is active.",
        ],
      },
      {
        heading: 'Location',
        paragraphs: [
          "Your location is used only while you track a drive. The route never goes to our server, and it's deleted when you save or discard the trip.",
        ],
      },
      {
        heading: 'Backups and exports',
        paragraphs: [
          "If your phone backs up to iCloud or Google, your records are in that backup. Files you export go only where you send them. They aren't encrypted, so keep them somewhere safe.",
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          "Delete all data, in Settings, erases your vehicles, records, photos and preferences from this phone. It keeps this month's AI usage, your subscription and the random ID. Backups and files you've shared stay where they are.",
        ],
      },
    ],
  };
}
