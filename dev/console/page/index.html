<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tafaddal dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="colors.css" />
    <link rel="stylesheet" href="layout.css" />
    <link rel="stylesheet" href="panels.css" />
    <script src="main.js" defer></script>
  </head>
  <body>
    <header>
      <h1>Tafaddal <span class="muted">dev console</span></h1>
      <a id="app-link" target="_blank">Open the app</a>
    </header>
    <p id="offline" class="alert" role="alert" hidden>The stack is not running. Start it with npm run dev.</p>
    <p id="error" class="alert" role="alert" hidden></p>
    <main>
      <section id="directory">
        <h2>Write as a customer</h2>
        <label
          >Channel
          <select id="channel"></select
        ></label>
        <div id="customers"></div>
        <form id="new-customer">
          <label>New customer's name <input name="name" dir="auto" autocomplete="off" required /></label>
          <button>Add</button>
        </form>
        <h2>Connect a channel</h2>
        <p class="muted">
          Create an account on the fake Graph API and paste its values into the app. Made-up values work too, unless the
          access token contains “invalid”.
        </p>
        <div id="account-kinds"></div>
        <dl id="account"></dl>
      </section>

      <section id="chat" aria-labelledby="chat-title">
        <div class="toolbar">
          <h2 id="chat-title"></h2>
          <button id="mark-read">Mark replies as read</button>
        </div>
        <div id="messages" role="log"></div>
        <form id="composer">
          <fieldset>
            <div class="toolbar">
              <input name="text" dir="auto" aria-label="Message" placeholder="Message" autocomplete="off" required />
              <button class="primary">Send</button>
            </div>
            <div id="samples"></div>
          </fieldset>
        </form>
      </section>
      <iframe id="webchat" title="Web chat" hidden></iframe>

      <aside>
        <h2>Latest code</h2>
        <div id="latest-code"></div>
        <h2>Mail</h2>
        <div id="mail"></div>
        <h2>Push notifications</h2>
        <div id="push"></div>
      </aside>
    </main>
  </body>
</html>
