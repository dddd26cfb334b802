import { z } from 'zod';
import { api, getErrorMessage } from '@/core/api';
import { emailText } from '../../forms';

const MAX_PAGE_SIZE = 200;

/** A field in which staff type a user's e-mail address, and whose value is that user's id. */
export const userIdByEmail = emailText.transform(async (text, context) => {
  const email = text.toLowerCase();
  try {
    const { items } = await api.get('/agent/users', {
      query: { search: email, limit: MAX_PAGE_SIZE },
    });
    const user = items.find((candidate) => candidate.email === email);
    if (user) return user.id;
    context.addIssue('No user has this e-mail address.');
  } catch (error) {
    context.addIssue(getErrorMessage(error));
  }
  return z.NEVER;
});
