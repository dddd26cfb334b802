<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Add a card</title>
    <style>
      :root { color-scheme: light dark; }
      * { box-sizing: border-box; }
      body {
        margin: 0; padding: 12px 20px; font: 15px / 20px system-ui, sans-serif;
        background: light-dark(#f9fafb, #131416); color: light-dark(#161719, #f7f8f9);
      }
      form { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 12px; }
      label, small { font-size: 13px; color: light-dark(#5a6371, #9ba3af); }
      input, button { width: 100%; height: 52px; border: 0; border-radius: 12px; font: inherit; font-size: 16px; }
      input { margin-top: 6px; padding: 0 16px; background: light-dark(#eceef1, #2a2d33); }
      button { font-weight: 600; background: light-dark(#03756d, #22c7b5); color: light-dark(#ffffff, #04211e); }
      p { margin: 0; min-height: 20px; color: light-dark(#c8283b, #ff7078); }
      .wide { grid-column: 1 / -1; }
    </style>
  </head>
  <body>
    <form>
      <label class="wide">Card number<input name="number" inputmode="numeric" placeholder="4242 4242 4242 4242"></label>
      <label>Expiry<input name="expiry" placeholder="MM/YY"></label>
      <label>Security code<input name="securityCode" inputmode="numeric" placeholder="123"></label>
      <p class="wide" role="alert"></p>
      <button class="wide" type="submit">Save card</button>
      <small class="wide">
        Test cards, with any future expiry and any code:<br>
        4242 4242 4242 4242 succeeds<br>
        5555 5555 5555 4444 succeeds<br>
        4000 0000 0000 0002 is declined<br>
        4000 0000 0000 0259 stays pending
      </small>
    </form>
    <script>
      const testCards = {
        '4242424242424242': { brand: 'Visa', behavior: 'succeeds' },
        '5555555555554444': { brand: 'Mastercard', behavior: 'succeeds' },
        '4000000000000002': { brand: 'Visa', behavior: 'declines' },
        '4000000000000259': { brand: 'Visa', behavior: 'pending' },
      };
      const form = document.querySelector('form');

      function readCard() {
        const number = form.number.value.replace(/[\s-]/g, '');
        const [, month, year] = form.expiry.value.match(/^\s*(0?[1-9]|1[0-2])\s*\/?\s*(?:20)?(\d\d)\s*$/) ?? [];
        const expMonth = Number(month);
        const expYear = 2000 + Number(year);
        if (!testCards[number]) throw new Error('Use one of the test cards below.');
        if (!month || new Date(expYear, expMonth) <= new Date()) throw new Error('Enter a future expiry as MM/YY.');
        if (!/^\d{3,4}$/.test(form.securityCode.value.trim())) throw new Error('Enter the 3-digit security code.');
        return { ...testCards[number], last4: number.slice(-4), expMonth, expYear };
      }

      async function saveCard() {
        const body = JSON.stringify(readCard());
        const response = await fetch(location.pathname, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
        if (!response.ok) throw new Error('This form has expired. Go back and try again.');
        const { returnUrl } = await response.json();
        if (parent === window) location.assign(returnUrl);
        else parent.postMessage({ returnUrl }, '*');
      }

      form.addEventListener('submit', (event) => {
        event.preventDefault();
        saveCard().catch((error) => {
          document.querySelector('[role=alert]').textContent = error.message;
        });
      });
    </script>
  </body>
</html>
