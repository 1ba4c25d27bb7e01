export const DISCLAIMER = {
  introduction:
    "Milewright helps you understand your vehicle and keep its records. It isn't a substitute for a licensed mechanic.",
  sections: [
    {
      heading: 'Safety comes first',
      paragraphs: [
        'If you see smoke, smell fuel, or the brakes or steering feel wrong, stop as soon as it is safe and get help, whatever the app says. Never touch orange high-voltage cables or hydrogen parts, and never use the app while driving.',
      ],
    },
    {
      heading: 'AI can be wrong',
      paragraphs: [
        "A diagnosis comes from one photo and a few details. It can miss a serious fault or name one that isn't there. Check the figures read from a receipt before you save them.",
      ],
    },
    {
      heading: 'Schedules are general guidance',
      paragraphs: [
        "Service intervals and warning lights are described for your type of powertrain, not your exact model. Your owner's manual comes first.",
      ],
    },
    {
      heading: 'Not tax advice',
      paragraphs: [
        'Deductions are estimates from the trips you log and the IRS standard mileage rate, or a rate you enter. GPS distances are approximate. Confirm the rate and what you can claim before you file.',
      ],
    },
  ],
};
