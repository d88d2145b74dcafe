/* global document */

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
