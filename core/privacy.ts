import { CODE_LIFETIME_MINUTES, TOKEN_IDLE_DAYS } from './api/limits';

export interface PrivacySection {
  title: string;
  paragraphs: string[];
}

/** Plain text, shown by both the app's Privacy screen and the server's /privacy page. */
export const PRIVACY_POLICY: { summary: string; sections: PrivacySection[] } = {
  summary:
    'You can take the whole course without an account. We do not track you, and we never sell your data.',
  sections: [
    {
      title: 'On your phone',
      paragraphs: [
        'Your progress, snippets, drafts and settings are stored on your phone. The PHP you write runs there too, with no access to the internet or to your files.',
      ],
    },
    {
      title: 'If you sign in',
      paragraphs: [
        'To keep your devices in step, our server stores your email address, your progress and quiz scores, the dates you studied, your saved snippets, your editor font size and your reminder time. Drafts never leave your phone.',
        'If you ask for a certificate, we also store the name on it, its serial number and its date.',
        'We use your address only to send you sign-in codes, which pass through our email provider.',
      ],
    },
    {
      title: 'How long we keep it',
      paragraphs: [
        `Your account stays until you delete it. A sign-in code expires after ${CODE_LIFETIME_MINUTES} minutes, and a device is signed out after ${TOKEN_IDLE_DAYS} days without use.`,
        'To prevent abuse, we count requests for about an hour under a scrambled form of your IP address and email address. Our server writes neither address to its logs.',
      ],
    },
    {
      title: 'Ads and purchases',
      paragraphs: [
        'Ads in the free version come from our own server and are the same for everyone. The app sends nothing about you to fetch them, and does not report what you see or tap.',
        'Premium is sold by the App Store or Google Play. We never see your payment details.',
      ],
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'In the app, open Settings and choose “Delete my data”. This erases your data from that phone, and your account from our server, straight away. You can also delete your account on our website without the app.',
        'Copies in our backups disappear as those backups are replaced.',
      ],
    },
    {
      title: 'Questions',
      paragraphs: [
        'To ask about your data, or for a copy of it, reply to any sign-in email or use the contact details on our store page.',
      ],
    },
  ],
};
