"""The text that the server itself shows to the app's users, by language code."""

from typing import NamedTuple

SIGN_IN_FAILURE_MESSAGES = {
    "en": "Sign-in did not finish. Go back to Onglai and try again.",
    "id": "Proses masuk tidak selesai. Kembali ke Onglai dan coba lagi.",
    "vi": "Đăng nhập chưa hoàn tất. Hãy quay lại Onglai và thử lại.",
    "fil": "Hindi natapos ang pag-sign in. Bumalik sa Onglai at subukan ulit.",
    "th": "เข้าสู่ระบบไม่สำเร็จ โปรดกลับไปที่ Onglai แล้วลองอีกครั้ง",
    "zh-Hant": "登入未完成。請回到 Onglai 再試一次。",
    "zh-Hans": "登录未完成。请返回 Onglai 重试。",
    "ms": "Log masuk tidak selesai. Kembali ke Onglai dan cuba lagi.",
    "ja": "ログインが完了しませんでした。Onglaiに戻って、もう一度お試しください。",
    "ko": "로그인이 완료되지 않았습니다. Onglai로 돌아가 다시 시도하세요.",
    "hi": "साइन इन पूरा नहीं हुआ। Onglai पर वापस जाएँ और फिर से कोशिश करें।",
    "km": "ការចូលគណនីមិនបានសម្រេចទេ។ សូមត្រឡប់ទៅ Onglai ហើយព្យាយាមម្ដងទៀត។",
}


class Mail(NamedTuple):
    subject: str
    body: str


DELETION_MAILS = {
    "en": Mail(
        "Your Onglai account was deleted",
        "As you asked, we deleted your Onglai account and its cloud backup. "
        "You can keep using the app without an account.",
    ),
    "id": Mail(
        "Akun Onglai Anda telah dihapus",
        "Sesuai permintaan Anda, kami telah menghapus akun Onglai Anda dan cadangan cloud-nya. "
        "Anda tetap bisa memakai aplikasi tanpa akun.",
    ),
    "vi": Mail(
        "Tài khoản Onglai của bạn đã được xóa",
        "Theo yêu cầu của bạn, chúng tôi đã xóa tài khoản Onglai và bản sao lưu đám mây của bạn. "
        "Bạn vẫn có thể dùng ứng dụng mà không cần tài khoản.",
    ),
    "fil": Mail(
        "Nabura na ang iyong Onglai account",
        "Gaya ng hiling mo, binura namin ang iyong Onglai account at ang cloud backup nito. "
        "Magagamit mo pa rin ang app kahit walang account.",
    ),
    "th": Mail(
        "บัญชี Onglai ของคุณถูกลบแล้ว",
        "เราได้ลบบัญชี Onglai และข้อมูลสำรองบนคลาวด์ของคุณตามที่คุณขอแล้ว คุณยังใช้แอปต่อได้โดยไม่ต้องมีบัญชี",
    ),
    "zh-Hant": Mail(
        "你的 Onglai 帳號已刪除",
        "我們已依照你的要求，刪除你的 Onglai 帳號與雲端備份。沒有帳號也可以繼續使用 App。",
    ),
    "zh-Hans": Mail(
        "你的 Onglai 账号已删除",
        "我们已按照你的要求，删除你的 Onglai 账号和云端备份。没有账号也可以继续使用应用。",
    ),
    "ms": Mail(
        "Akaun Onglai anda telah dipadam",
        "Seperti yang anda minta, kami telah memadam akaun Onglai anda dan sandaran awannya. "
        "Anda masih boleh menggunakan aplikasi tanpa akaun.",
    ),
    "ja": Mail(
        "Onglaiのアカウントを削除しました",
        "ご依頼のとおり、Onglaiのアカウントとクラウドのバックアップを削除しました。"
        "アプリはアカウントなしで引き続きご利用いただけます。",
    ),
    "ko": Mail(
        "Onglai 계정이 삭제되었습니다",
        "요청하신 대로 Onglai 계정과 클라우드 백업을 삭제했습니다. "
        "계정 없이도 앱을 계속 사용할 수 있습니다.",
    ),
    "hi": Mail(
        "आपका Onglai खाता मिटा दिया गया है",
        "आपके अनुरोध पर हमने आपका Onglai खाता और उसका क्लाउड बैकअप मिटा दिया है। "
        "आप खाते के बिना भी ऐप इस्तेमाल कर सकते हैं।",
    ),
    "km": Mail(
        "គណនី Onglai របស់អ្នកត្រូវបានលុបហើយ",
        "តាមសំណើរបស់អ្នក យើងបានលុបគណនី Onglai និងទិន្នន័យបម្រុងទុកលើក្លោដរបស់អ្នកហើយ។ "
        "អ្នកនៅតែអាចប្រើកម្មវិធីដោយគ្មានគណនី។",
    ),
}
