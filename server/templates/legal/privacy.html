{% extends "legal/page.html" %}

{% block content %}
<section class="summary">
  <h2>In short</h2>
  <p>
    {{ page.school_name }} uses Ledgerline to keep its books, and is responsible for the
    information in it. That information is stored on the school’s server. The app has no
    advertising, analytics or tracking.
  </p>
</section>

<section>
  <h2>What the school stores</h2>
  <ul>
    <li>
      <strong>Your account:</strong> your name, email address and role. Your password is stored
      only as a hash, which cannot be read back.
    </li>
    <li>
      <strong>Your entries:</strong> amounts, dates, categories, payment methods, descriptions and
      receipts, with who added, reviewed or deleted each one, when, and their notes.
    </li>
    <li>
      <strong>Students,</strong> if the school lists them: each one’s name, subjects, teachers, fees,
      charges, discounts and payments, and any note that an admin adds. The app asks for no contact
      details or dates of birth.
    </li>
    <li>
      <strong>The school’s cash that you hold,</strong> or what it owes you, if the school uses
      Balances: your opening amount, and each hand-over and repayment. Only you and admins see them,
      and they stay in the books as entries do.
    </li>
    <li>
      <strong>Your sign-ins:</strong> the name of each signed-in device, when it was last used, and
      the name and public key of any passkey that you add. The app gives each phone a random number,
      which records the phones that you have signed in on and used each passkey on.
    </li>
    <li>
      <strong>Server logs:</strong> the time, kind and result of each request, without passwords,
      searches or the text of entries. The school’s web host may also log your network address.
    </li>
  </ul>
  <p>It is used to keep the books, to sign you in and to keep the service running.</p>
</section>

<section>
  <h2>Who can see it</h2>
  <ul>
    <li><strong>Staff</strong> see only their own entries, and who reviewed them.</li>
    <li>
      <strong>Admins</strong> see everyone’s name, email address, entries and receipts, and can
      export entries, for example for the school’s accountant.
    </li>
    <li>
      <strong>About students,</strong> all staff see names, subjects and teachers. A student’s own
      teachers also see their fees and what they owe. Only admins see notes and statements, and can
      export the list. A receipt or a reminder goes only to whoever you share it with.
    </li>
    <li><strong>Whoever runs the server</strong> for the school can access what it stores.</li>
    <li>
      <strong>The school’s mail provider</strong> delivers invitations, reset codes, notices of a
      new passkey or a deletion request, and the messages that you send to support. They include
      your name and email address.
    </li>
  </ul>
</section>

<section>
  <h2>On your phone</h2>
  <ul>
    <li>The app reads only the photos and files that you take or choose as receipts.</li>
    <li>Your face or fingerprint is checked by your phone. The app never receives it.</li>
    <li>With Remember me, your phone’s secure storage keeps you signed in for up to 30 days.</li>
    <li>
      Recent entries and the list of students are kept for use offline and erased when you sign out.
      Entries that are not yet sent stay on the phone until you send or discard them, with the names
      of their categories and payment methods.
    </li>
    <li>
      While signed out, the app asks the school’s server whether your account was deleted. If so, it
      shows any unsent entries to whoever holds the phone, and offers to remove them.
    </li>
  </ul>
</section>

<section>
  <h2>How long it is kept</h2>
  <p>
    Entries and receipts, including deleted entries, are part of the school’s financial records and
    stay for as long as the school keeps its books. The record of a sign-in is removed within 30
    days, and a phone’s random number a year after its last sign-in, or later with a passkey that
    was used on it. Your account stays until it is deleted. A student’s records are part of the
    books too: an admin can archive a student, change their name and erase their note.
  </p>
</section>

<section>
  <h2>Your choices</h2>
  <p>
    You can export your entries. In Settings you can change your name and password, remove passkeys
    and sign other devices out.
  </p>
  <p>
    You can request deletion of your account in Settings at any time. When an admin completes the
    request, your name, email address, password, passkeys and sign-ins are erased. An admin can
    also erase a deactivated account. Your entries stay in the books under “Former user”, with their
    descriptions, notes and receipts unchanged. Backups, exports and emails from before are not
    altered.
  </p>
</section>
{% endblock %}
