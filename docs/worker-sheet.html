<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sheet for workers · Hoja para trabajadores</title>
    <style>
      @page {
        margin: 15mm;
      }
      body {
        max-width: 180mm;
        margin: auto;
        font:
          12pt/1.35 system-ui,
          sans-serif;
      }
      section + section {
        break-before: page;
      }
      h1 {
        font-size: 24pt;
      }
      h2 {
        margin-bottom: 0;
        font-size: 15pt;
        color: #c2410c;
      }
      .danger {
        padding: 4mm;
        border: 2pt solid #b91c1c;
        border-radius: 3mm;
      }
      .blank {
        display: inline-block;
        width: 55mm;
        height: 7mm;
        border-bottom: 1pt solid;
      }
    </style>
  </head>
  <body>
    <section lang="en">
      <h1>See something unsafe? Report it</h1>
      <p class="danger">
        <b>If someone is in danger, get help first.</b> Call <span class="blank"></span>
      </p>
      <p>The app is at <span class="blank"></span></p>
      <h2>The first time</h2>
      <p>
        Scan your slip with your phone's camera, enter your ID and choose a password. If you were
        invited by email, enter your address and the code that you are sent.
      </p>
      <h2>To report</h2>
      <ol>
        <li>
          Scan the poster in your area, or open the app and tap <b>Report an unsafe condition</b>.
        </li>
        <li>Say what you saw, how serious it is, and whether anyone is in danger.</li>
        <li>Add a photo if you can, and tap <b>Submit</b>.</li>
      </ol>
      <p>
        With no signal, the report waits on your phone and nobody has been told yet. Open the app
        when you have a signal, and tell someone in person if it is urgent.
      </p>
      <h2>You choose who knows</h2>
      <ul>
        <li>
          With <b>Hide my name</b>, the app shows your name to nobody. Take care that your words and
          photos do not give you away.
        </li>
        <li>With <b>Management only</b>, your supervisor does not see the report.</li>
      </ul>
      <h2>What happens next</h2>
      <p>
        <b>My reports</b> shows the answer and what is being done. When it is resolved, tap
        <b>It is fixed</b> or <b>Not fixed</b>. If it is rejected, you have 14 days to
        <b>Ask for a second look</b>.
      </p>
      <p>For help or a forgotten password, ask <span class="blank"></span></p>
    </section>
    <section lang="es">
      <h1>¿Ve algo inseguro? Repórtelo</h1>
      <p class="danger">
        <b>Si alguien está en peligro, pida ayuda primero.</b> Llame al <span class="blank"></span>
      </p>
      <p>La aplicación está en <span class="blank"></span></p>
      <h2>La primera vez</h2>
      <p>
        Escanee su ficha con la cámara del celular, escriba su identificación y elija una
        contraseña. Si lo invitaron por correo, escriba su correo y el código que le llegue.
      </p>
      <h2>Para reportar</h2>
      <ol>
        <li>
          Escanee el afiche de su área, o abra la aplicación y toque
          <b>Reportar condición insegura</b>.
        </li>
        <li>Cuente qué vio, qué tan grave es y si hay alguien en peligro.</li>
        <li>Agregue una foto si puede, y toque <b>Enviar</b>.</li>
      </ol>
      <p>
        Sin señal, el reporte espera en su celular y nadie se ha enterado todavía. Abra la
        aplicación cuando tenga señal, y avise en persona si es urgente.
      </p>
      <h2>Usted elige quién se entera</h2>
      <ul>
        <li>
          Con <b>Ocultar mi nombre</b>, la aplicación no le muestra su nombre a nadie. Cuide que sus
          palabras y sus fotos no lo identifiquen.
        </li>
        <li>Con <b>Solo para la gerencia</b>, su supervisor no ve el reporte.</li>
      </ul>
      <h2>Qué pasa después</h2>
      <p>
        En <b>Mis reportes</b> ve la respuesta y lo que se está haciendo. Cuando esté resuelto,
        toque <b>Quedó resuelto</b> o <b>No se resolvió</b>. Si lo rechazan, tiene 14 días para
        <b>Pedir una segunda revisión</b>.
      </p>
      <p>Si necesita ayuda u olvidó su contraseña, hable con <span class="blank"></span></p>
    </section>
  </body>
</html>
