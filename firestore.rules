rules_version = '2';

// Records stay on the phone, so no document has an owner. Pro is a custom claim that only the
// verifySubscription function writes.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
