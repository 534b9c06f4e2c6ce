import { signInByMail } from '../signInByMail';
import { tokenStorage } from '../standIns/storage';
import testLogins from '../testLogins.json';

const status = document.getElementById('status');

async function signIn(email) {
  status.textContent = 'Waiting for the code…';
  try {
    const token = await signInByMail(window.location.origin, email);
    localStorage.clear();
    await tokenStorage.setToken(token);
    document.querySelector('iframe').contentWindow.location.reload();
    status.textContent = '';
  } catch (error) {
    status.textContent = error.message;
  }
}

for (const { role, email } of testLogins) {
  const address = document.createElement('small');
  address.textContent = email;
  const button = document.createElement('button');
  button.append(role, address);
  button.addEventListener('click', () => signIn(email));
  document.getElementById('logins').append(button);
}

document.getElementById('inbox').href = 'http://127.0.0.1:1080';
