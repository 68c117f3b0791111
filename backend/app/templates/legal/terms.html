{% extends "legal/layout.html" %}

{% block title %}Termini di servizio{% endblock %}
{% block summary %}Che cosa fa Rispondo, come funziona l’abbonamento e come lo interrompi.{% endblock %}

{% block content %}
  <section>
    <h2>Il servizio</h2>
    <p>
      Rispondo, offerto da {{ operator_name }}, risponde alle chiamate che inoltri al tuo numero
      di servizio, registra e trascrive i messaggi e respinge i numeri che blocchi.
    </p>
    <p>
      Per usarlo devi essere maggiorenne e avere uno smartphone con una linea mobile a tua
      disposizione. I tablet non sono supportati.
    </p>
  </section>
  <section>
    <h2>I piani</h2>
    <ul>
      <li>
        <strong>Basic</strong>, annuale: fino a tre messaggi completi al giorno. Dopo il terzo
        ricevi solo l’avviso di chiamata, fino a mezzanotte (ora italiana).
      </li>
      <li>
        <strong>Premium</strong>, mensile o annuale: messaggi illimitati e saluti personalizzati.
      </li>
    </ul>
    <p>Ogni messaggio può durare fino a due minuti.</p>
  </section>
  <section>
    <h2>Pagamento, rinnovo e disdetta</h2>
    <p>
      Paghi tramite App Store o Google Play, al prezzo mostrato prima dell’acquisto. L’abbonamento
      si rinnova in automatico, a meno che tu non lo disdica dallo store almeno 24 ore prima della
      scadenza. Recesso e rimborsi si chiedono allo store.
    </p>
    <p>
      Alla scadenza Rispondo non registra più, ma puoi ancora leggere e ascoltare i messaggi
      ricevuti. Se l’abbonamento resta scaduto per più di {{ min_expired_days }} giorni, possiamo
      ritirare il tuo numero di servizio.
    </p>
  </section>
  <section>
    <h2>L’inoltro delle chiamate</h2>
    <p>
      Il traffico della linea dedicata è incluso. Il tuo operatore, però, può addebitarti
      l’inoltro: controlla la tua tariffa.
    </p>
    <p>Prima di rimuovere l’app, disattiva l’inoltro con il codice gratuito <code>##004#</code>.</p>
  </section>
  <section>
    <h2>Limiti</h2>
    <ul>
      <li>Le trascrizioni sono automatiche e possono contenere errori: nel dubbio, ascolta l’audio.</li>
      <li>Un numero privato compare solo quando la rete telefonica ce lo comunica.</li>
      <li>Il funzionamento in roaming non è garantito e su alcune reti l’inoltro può tardare.</li>
      <li>Rispondo non è adatto alle comunicazioni di emergenza.</li>
    </ul>
  </section>
  <section>
    <h2>Uso corretto</h2>
    <p>
      Inoltra solo le chiamate di una linea che hai il diritto di usare. Non usare saluti, messaggi
      o numeri svelati per molestare altre persone o violarne i diritti.
    </p>
  </section>
  <section>
    <h2>Legge applicabile e contatti</h2>
    <p>
      Si applica la legge italiana e restano validi i tuoi diritti di consumatore, compreso il foro
      del luogo in cui risiedi. Per assistenza o reclami scrivi a
      <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
    </p>
  </section>
{% endblock %}
