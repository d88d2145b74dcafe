/* global document, setTimeout */

for (const button of document.querySelectorAll(".password button")) {
  const input = document.getElementById(button.getAttribute("aria-controls"));

  const setVisible = (isVisible) => {
    input.type = isVisible ? "text" : "password";
    button.textContent = isVisible ? button.dataset.hide : button.dataset.show;
  };

  button.hidden = false;
  button.addEventListener("click", () => setVisible(input.type === "password"));
  // Browsers keep the submitted values of text inputs as suggestions for the next person.
  input.form.addEventListener("submit", () => setVisible(false));
}

// A double tap would post twice, and the second post would find a one-time link already used.
const SUBMIT_LOCK_MS = 5000;

document.forms[0]?.addEventListener("submit", (event) => {
  const button = event.currentTarget.querySelector("[type=submit]");
  button.disabled = true;
  setTimeout(() => (button.disabled = false), SUBMIT_LOCK_MS);
});
