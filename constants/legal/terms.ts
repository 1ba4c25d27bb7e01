import { FREE_MONTHLY_QUOTA } from '../limits';

export function getTerms(storeName: string) {
  return {
    introduction: `These terms apply when you use Milewright, along with the terms of ${storeName}.`,
    sections: [
      {
        heading: 'Free and Pro',
        paragraphs: [
          `The free plan covers one vehicle, with ${FREE_MONTHLY_QUOTA} diagnoses and ${FREE_MONTHLY_QUOTA} receipt scans a month. Records you enter yourself are unlimited.`,
          'Pro adds more vehicles, GPS mileage and annual summaries, and removes the monthly limits. To prevent abuse, very rapid requests may be refused on either plan.',
        ],
      },
      {
        heading: 'Billing and renewal',
        paragraphs: [
          `Pro is billed through ${storeName}, monthly or yearly, at the price shown before you buy. It renews automatically unless you cancel there at least 24 hours before the period ends. Deleting the app or its data doesn't cancel it.`,
          `If you cancel, Pro lasts until the end of the period you paid for. Refunds are requested through ${storeName}.`,
        ],
      },
      {
        heading: 'When Pro ends',
        paragraphs: [
          'Nothing is deleted. One vehicle stays editable, and you can still view, export and delete the others. GPS mileage and annual summaries come back if you subscribe again.',
        ],
      },
      {
        heading: 'Your records',
        paragraphs: [
          "Your records and photos belong to you. We hold no copy and can't recover them, so make a backup from time to time. Send only photos that you have the right to share.",
        ],
      },
      {
        heading: 'No warranty',
        paragraphs: [
          "Milewright is provided as is. AI answers can be wrong or unavailable, and nothing in the app is professional repair or tax advice. As far as the law allows, we aren't liable for losses that come from relying on it. Your rights as a consumer aren't affected.",
        ],
      },
    ],
  };
}
