// The real sign-in flow, through the preview's proxies to the API and the mail inbox.
const POLL_INTERVAL_MS = 100;
const MAIL_TIMEOUT_MS = 30000;

async function listMails(previewUrl, email) {
  const query = new URLSearchParams({ 'to.address': email });
  const response = await fetch(`${previewUrl}/inbox/api/email?${query}`);
  return response.json();
}

/** Returns the first mail to email after the knownMailCount that it already has. */
export async function waitForMail(previewUrl, email, knownMailCount = 0) {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mails = await listMails(previewUrl, email);
    if (mails.length > knownMailCount) {
      return mails[knownMailCount];
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`no mail to ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

export function readCode(mail) {
  return mail.text.match(/\d{6}/)[0];
}

/** Returns the session token of email. */
export async function signInByMail(previewUrl, email) {
  const knownMails = await listMails(previewUrl, email);
  await postJson(`${previewUrl}/api/auth/code`, { email });
  const code = readCode(
    await waitForMail(previewUrl, email, knownMails.length),
  );
  const response = await postJson(`${previewUrl}/api/auth/verify`, {
    email,
    code,
  });
  return (await response.json()).token;
}

async function postJson(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}`);
  }
  return response;
}
