const UNREACHABLE_MESSAGE = 'We couldn’t reach Hashmark. Try again.';

const emailStep = document.querySelector('#email-step');
const codeStep = document.querySelector('#code-step');
const confirmStep = document.querySelector('#confirm-step');
const doneStep = document.querySelector('#done-step');
const emailInput = document.querySelector('#email');
const codeInput = document.querySelector('#code');

let token = null;

class ApiError extends Error {}

async function callApi(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const content = response.status === 204 ? null : await response.json();
  if (!response.ok) throw new ApiError(content.message);
  return content;
}

function showStep(activeStep) {
  for (const step of document.querySelectorAll('[data-step]')) step.hidden = step !== activeStep;
  for (const alert of document.querySelectorAll('[role=alert]')) alert.textContent = '';
  for (const label of document.querySelectorAll('[data-email]')) {
    label.textContent = emailInput.value;
  }
  (activeStep.querySelector('input') ?? activeStep.querySelector('h1')).focus();
}

function renderPreview(preview) {
  for (const section of document.querySelectorAll('[data-preview-field]')) {
    const items = preview[section.dataset.previewField].map((pool) =>
      Object.assign(document.createElement('li'), { textContent: pool.name }),
    );
    section.querySelector('ul').replaceChildren(...items);
    section.hidden = items.length === 0;
  }
}

/** Runs `action` on submit, with the form's buttons disabled, and shows its error in the form. */
function handleSubmit(form, action) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const alert = form.querySelector('[role=alert]');
    const buttons = form.querySelectorAll('button');
    alert.textContent = '';
    for (const button of buttons) button.disabled = true;
    try {
      await action();
    } catch (error) {
      alert.textContent = error instanceof ApiError ? error.message : UNREACHABLE_MESSAGE;
    } finally {
      for (const button of buttons) button.disabled = false;
    }
  });
}

function restartFlow() {
  // The page forgets the token even if the request fails, so nobody can use it.
  if (token) callApi('POST', '/auth/sign-out').catch(() => null);
  token = null;
  showStep(emailStep);
}

handleSubmit(emailStep, async () => {
  await callApi('POST', '/auth/code', { email: emailInput.value });
  codeInput.value = '';
  showStep(codeStep);
});

handleSubmit(codeStep, async () => {
  const credentials = { email: emailInput.value, code: codeInput.value };
  // A code works once, so a retry after a failed preview reuses the token.
  token ??= (await callApi('POST', '/auth/verify', credentials)).token;
  renderPreview(await callApi('GET', '/me/deletion-preview'));
  showStep(confirmStep);
});

handleSubmit(confirmStep, async () => {
  await callApi('DELETE', '/me');
  showStep(doneStep);
});

document.querySelector('#restart').addEventListener('click', restartFlow);
document.querySelector('#cancel').addEventListener('click', restartFlow);
